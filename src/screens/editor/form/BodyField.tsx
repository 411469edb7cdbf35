import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipGroup } from '../../../components/ui/ChipGroup';
import { FieldLabel } from '../../../components/ui/FieldLabel';
import { allowsRequestBody, BODY_TYPES } from '../../../models/ActionButton';
import { commonStyles } from '../../../styles/commonStyles';
import { DraftInput } from '../DraftInput';
import { DraftMessage } from '../DraftMessage';
import { useDraftForm } from '../EditorContext';

export function BodyField() {
  const { t } = useTranslation();
  const { control } = useDraftForm();
  const method = useWatch({ control, name: 'method' });
  const { field: typeField } = useController({ control, name: 'bodyType' });
  const bodyType = typeField.value;
  const isSent = allowsRequestBody(method);
  // A body that GET or HEAD does not send stays visible, so that it is clear that it is kept.
  const isEditable = isSent || bodyType !== 'none';

  return (
    <View style={commonStyles.group}>
      <FieldLabel text={t('editor.body')} />
      {isEditable && (
        <ChipGroup
          label={t('editor.bodyTypeLabel')}
          options={BODY_TYPES}
          selectedOption={bodyType}
          formatOption={(option) => t(`editor.bodyType.${option}`)}
          onSelect={typeField.onChange}
        />
      )}
      {bodyType !== 'none' && (
        <DraftInput
          isCode
          multiline
          name="body"
          label={t('editor.body')}
          placeholder={t(`editor.bodyPlaceholder.${bodyType}`)}
        />
      )}
      <DraftMessage name="body" hint={isSent ? undefined : t('editor.bodyNotSent', { method })} />
    </View>
  );
}
