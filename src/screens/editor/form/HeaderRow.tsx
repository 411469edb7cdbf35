import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/ui/IconButton';
import { isClientOwnedHeader } from '../../../models/httpHeaders';
import { commonStyles } from '../../../styles/commonStyles';
import { spacingScale } from '../../../styles/tokens';
import { DraftInput } from '../DraftInput';
import { DraftMessage } from '../DraftMessage';
import { useDraftForm } from '../EditorContext';

interface HeaderRowProps {
  index: number;
  onRemove: () => void;
}

export function HeaderRow({ index, onRemove }: HeaderRowProps) {
  const { t } = useTranslation();
  const { control } = useDraftForm();
  const nameField = `headers.${index}.name` as const;
  const valueField = `headers.${index}.value` as const;
  const name = useWatch({ control, name: nameField }) ?? '';
  const isClientOwned = isClientOwnedHeader({ name: name.trim(), value: '' });
  const rowNumber = index + 1;

  return (
    <View style={commonStyles.group}>
      <View style={styles.row}>
        <DraftInput
          isCode
          name={nameField}
          nextName={valueField}
          label={t('editor.headerNameLabel', { rowNumber })}
          placeholder={t('editor.headerName')}
          style={commonStyles.fill}
        />
        <DraftInput
          isCode
          name={valueField}
          label={t('editor.headerValueLabel', { rowNumber })}
          placeholder={t('editor.headerValue')}
          style={commonStyles.fill}
        />
        <View style={styles.removeButton}>
          <IconButton
            icon="minus-circle-outline"
            color="red"
            label={t('editor.removeHeader', { rowNumber })}
            onPress={onRemove}
          />
        </View>
      </View>
      <DraftMessage
        name={nameField}
        hint={isClientOwned ? t('editor.clientOwnedHeader') : undefined}
      />
      <DraftMessage name={valueField} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.sm },
  removeButton: { marginLeft: -spacingScale.sm, marginRight: -spacingScale.md },
});
