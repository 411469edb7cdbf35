import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet } from '../../components/ui/BottomSheet';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { FieldLabel } from '../../components/ui/FieldLabel';
import { FieldMessage } from '../../components/ui/FieldMessage';
import { InputBox } from '../../components/ui/InputBox';
import { PillButton } from '../../components/ui/PillButton';
import { useOverlay } from '../../components/ui/useOverlay';
import { useAppDispatch } from '../../hooks/useAppStore';
import { formatValidationError } from '../../localization/formatValidationError';
import { parseTimeoutText } from '../../models/buttonDraft';
import { timeoutSchema } from '../../models/buttonSchema';
import { updateSettings } from '../../store/settingsSlice';
import { commonStyles } from '../../styles/commonStyles';

const PRESET_SECONDS = ['5', '10', '15', '30', '60'];

interface DefaultTimeoutSheetProps {
  timeoutSec: number;
  onClose: () => void;
}

export function DefaultTimeoutSheet({ timeoutSec, onClose }: DefaultTimeoutSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const controller = useOverlay(onClose);
  const [text, setText] = useState(String(timeoutSec));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const parsed = timeoutSchema.safeParse(parseTimeoutText(text));
  const isErrorVisible = isSubmitted && !parsed.success;

  function saveTimeout() {
    setIsSubmitted(true);
    if (parsed.success) {
      dispatch(updateSettings({ defaultTimeoutSec: parsed.data }));
      controller.closeOverlay();
    }
  }

  return (
    <BottomSheet
      controller={controller}
      title={t('settings.defaultTimeout')}
      subtitle={t('settings.defaultTimeoutHint')}
    >
      <ChipGroup
        label={t('settings.defaultTimeout')}
        options={PRESET_SECONDS}
        selectedOption={text}
        formatOption={(value) => t('common.seconds', { value })}
        onSelect={setText}
      />
      <View style={commonStyles.group}>
        <FieldLabel text={t('editor.timeout')} />
        <InputBox
          label={t('editor.timeout')}
          value={text}
          inputMode="numeric"
          enterKeyHint="done"
          selectTextOnFocus
          isInvalid={isErrorVisible}
          onChangeText={setText}
          onSubmitEditing={saveTimeout}
        />
        {isErrorVisible && (
          <FieldMessage error={formatValidationError(t, 'timeout_out_of_range')} />
        )}
      </View>
      <PillButton label={t('common.save')} onPress={saveTimeout} />
    </BottomSheet>
  );
}
