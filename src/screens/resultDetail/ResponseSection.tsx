import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { CodeBox } from '../../components/ui/CodeBox';
import { FieldLabel } from '../../components/ui/FieldLabel';
import { FieldMessage } from '../../components/ui/FieldMessage';
import { IconButton } from '../../components/ui/IconButton';
import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { formatResponseBody } from '../../localization/describeResult';
import { indentJson } from '../../models/jsonResponse';
import type { LastResult } from '../../models/LastResult';
import { commonStyles } from '../../styles/commonStyles';
import { iconSize, spacingScale } from '../../styles/tokens';

export function ResponseSection({ result }: { result: LastResult }) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { clipboardService } = useServices();
  const isTruncatedText = result.isPreviewTruncated && !result.binaryBody;
  const bodyText = formatResponseBody(t, result);
  const displayedText = isTruncatedText ? bodyText : (indentJson(bodyText) ?? bodyText);

  async function copyResponse() {
    await clipboardService.writeText(displayedText);
    showToast(t('details.copied'));
  }

  const copyButton = result.bodyPreview !== '' && (
    <View style={styles.copyButton}>
      <IconButton
        icon="content-copy"
        label={t('details.copy')}
        color="blue"
        size={iconSize.md}
        onPress={copyResponse}
      />
    </View>
  );

  return (
    <View style={commonStyles.group}>
      <FieldLabel variant="sectionTitle" text={t('details.response')} action={copyButton} />
      {displayedText !== '' && <CodeBox text={displayedText} />}
      {displayedText === '' && !isTruncatedText && (
        <AppText color="secondaryText">{t('details.emptyResponse')}</AppText>
      )}
      {isTruncatedText && <FieldMessage hint={t('details.truncated')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  copyButton: { marginRight: -spacingScale.md },
});
