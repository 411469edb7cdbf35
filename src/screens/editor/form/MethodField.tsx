import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipGroup } from '../../../components/ui/ChipGroup';
import { FieldLabel } from '../../../components/ui/FieldLabel';
import { HTTP_METHODS } from '../../../models/ActionButton';
import { commonStyles } from '../../../styles/commonStyles';
import { useDraftForm } from '../EditorContext';

export function MethodField() {
  const { t } = useTranslation();
  const { control } = useDraftForm();
  const { field } = useController({ control, name: 'method' });

  return (
    <View style={commonStyles.group}>
      <FieldLabel text={t('editor.method')} />
      <ChipGroup
        label={t('editor.method')}
        options={HTTP_METHODS}
        selectedOption={field.value}
        onSelect={field.onChange}
      />
    </View>
  );
}
