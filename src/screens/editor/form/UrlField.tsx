import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../../../components/ui/Banner';
import { Dialog } from '../../../components/ui/Dialog';
import { TextButton } from '../../../components/ui/TextButton';
import { commonStyles } from '../../../styles/commonStyles';
import { DraftField } from '../DraftField';
import { usePasteCurl } from './usePasteCurl';

export function UrlField() {
  const { t } = useTranslation();
  const { pasteClipboard, feedback, dismissFeedback, confirmation } = usePasteCurl();

  return (
    <View style={commonStyles.group}>
      <DraftField
        isCode
        name="url"
        label={t('editor.url')}
        placeholder={t('editor.urlPlaceholder')}
        inputMode="url"
        labelAction={
          <TextButton
            isSmall
            icon="clipboard-outline"
            label={t('curl.paste')}
            onPress={pasteClipboard}
          />
        }
      />
      {feedback && <Banner {...feedback} onDismiss={dismissFeedback} />}
      {confirmation && (
        <Dialog
          iconKey="clipboard-outline"
          colorKey="amber"
          title={t('curl.replaceTitle')}
          message={t(confirmation.isUrlOnly ? 'curl.replaceUrlMessage' : 'curl.replaceMessage')}
          actions={[
            { label: t('common.cancel') },
            { label: t('curl.replace'), onPress: confirmation.onConfirm },
          ]}
          onClose={confirmation.onClose}
        />
      )}
    </View>
  );
}
