import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';

import { ReviewCertificateButton } from '../../../components/ReviewCertificateButton';
import { AppText } from '../../../components/ui/AppText';
import { CodeBox } from '../../../components/ui/CodeBox';
import {
  describeCaveat,
  describeResult,
  formatResponseBody,
} from '../../../localization/describeResult';
import { commonStyles } from '../../../styles/commonStyles';
import { useDraftCertificate } from '../useDraftCertificate';
import type { CurrentTest } from './useCurrentTest';

const MAX_WINDOW_HEIGHT_RATIO = 0.3;
const MAX_PREVIEW_LINE_COUNT = 3;

/** The explanation and the response of a test, above its status line. */
export function TestOutcome({ fields, result, isStatusCurrent }: CurrentTest) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { trustedCertificate, changeTrust } = useDraftCertificate();
  const bodyText = formatResponseBody(t, result).trim();
  const isFailure = isStatusCurrent && result.state !== 'ok';
  const caveat = isStatusCurrent && describeCaveat(t, result, fields);
  if (!isFailure && !caveat && !bodyText && !result.redirectUrl) {
    return null;
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={{ maxHeight: height * MAX_WINDOW_HEIGHT_RATIO }}
      contentContainerStyle={commonStyles.group}
    >
      {isFailure && (
        <AppText variant="subtext">
          {describeResult(t, result, { ...fields, trustedCertificate })}
        </AppText>
      )}
      {caveat ? (
        <AppText variant="subtext" color="amber">
          {caveat}
        </AppText>
      ) : null}
      {result.redirectUrl ? (
        <AppText variant="subtext" color="secondaryText">
          {t('result.redirectTarget')} <AppText variant="code">{result.redirectUrl}</AppText>
        </AppText>
      ) : null}
      {isStatusCurrent && result.responseValue ? (
        <AppText variant="subtext" color="secondaryText">
          {t('editor.shownValue', { value: result.responseValue })}
        </AppText>
      ) : null}
      <ReviewCertificateButton
        result={result}
        trustedCertificate={trustedCertificate}
        onTrust={changeTrust}
      />
      {bodyText !== '' && <CodeBox text={bodyText} maxLineCount={MAX_PREVIEW_LINE_COUNT} />}
    </ScrollView>
  );
}
