import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldLabel } from '../../../components/ui/FieldLabel';
import { FieldMessage } from '../../../components/ui/FieldMessage';
import { TextButton } from '../../../components/ui/TextButton';
import { formatValidationError } from '../../../localization/formatValidationError';
import { MAX_HEADER_COUNT } from '../../../models/ActionButton';
import { commonStyles } from '../../../styles/commonStyles';
import { spacingScale } from '../../../styles/tokens';
import { useDraftForm, useEditor } from '../EditorContext';
import { HeaderRow } from './HeaderRow';

export function HeadersField() {
  const { t } = useTranslation();
  const { control } = useDraftForm();
  const { setFocusTarget } = useEditor();
  const { fields: rows, append, remove } = useFieldArray({ control, name: 'headers' });

  function addRow() {
    append({ name: '', value: '' }, { shouldFocus: false });
    setFocusTarget(`headers.${rows.length}.name`);
  }

  return (
    <View style={commonStyles.group}>
      <FieldLabel text={t('editor.headers')} />
      {rows.map((row, index) => (
        <HeaderRow key={row.id} index={index} onRemove={() => remove(index)} />
      ))}
      {rows.length < MAX_HEADER_COUNT ? (
        <TextButton
          icon="plus"
          label={t('editor.addHeader')}
          onPress={addRow}
          style={styles.addButton}
        />
      ) : (
        <FieldMessage hint={formatValidationError(t, 'too_many_headers')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  addButton: { alignSelf: 'flex-start', marginVertical: -spacingScale.sm },
});
