import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { OptionSheet } from '../../components/ui/OptionSheet';
import { listJsonFields } from '../../models/jsonResponse';
import type { LastResult } from '../../models/LastResult';
import { commonStyles } from '../../styles/commonStyles';
import { DraftField } from './DraftField';
import { useDraftForm } from './EditorContext';
import { EditorPage } from './EditorPage';
import { useCurrentTest } from './testBar/useCurrentTest';

/** Returns the key of the text that says why no field can be picked. */
function getUnavailableReasonKey(result: LastResult | undefined) {
  if (!result || result.httpCode === null) {
    return 'response.testFirst';
  }
  return result.isPreviewTruncated ? 'response.tooLarge' : 'response.noFields';
}

export function ResponseScreen() {
  const { t } = useTranslation();
  const { getValues, setValue } = useDraftForm();
  const result = useCurrentTest()?.result;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const jsonFields = result && !result.isPreviewTruncated ? listJsonFields(result.bodyPreview) : [];
  const count = jsonFields.length;

  return (
    <EditorPage title={t('response.title')}>
      <View style={commonStyles.group}>
        <DraftField
          isCode
          name="responseValuePath"
          label={t('response.showValue')}
          placeholder={t('response.pathPlaceholder')}
          hint={t('response.showValueHint')}
        />
        <Card>
          <ListRow
            icon="code-json"
            iconColor="blue"
            title={t('response.pickField')}
            subtitle={
              count > 0 ? t('response.fieldCount', { count }) : t(getUnavailableReasonKey(result))
            }
            isDisabled={count === 0}
            onPress={() => setIsPickerOpen(true)}
          />
        </Card>
      </View>
      <DraftField
        isCode
        name="expectedResponseText"
        label={t('response.mustContain')}
        placeholder={t('response.textPlaceholder')}
        hint={t('response.mustContainHint')}
      />
      {isPickerOpen && (
        <OptionSheet
          title={t('response.pickField')}
          options={jsonFields}
          selectedOption={jsonFields.find(({ path }) => path === getValues('responseValuePath'))}
          formatOption={({ path }) => path}
          formatSubtitle={({ value }) => value}
          onSelect={({ path }) => setValue('responseValuePath', path, { shouldDirty: true })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </EditorPage>
  );
}
