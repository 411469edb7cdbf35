import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { STATUS_APPEARANCE } from '../../components/statusAppearance';
import { Banner } from '../../components/ui/Banner';
import { CenteredMessage } from '../../components/ui/CenteredMessage';
import { IconCircle } from '../../components/ui/IconCircle';
import { describeCaveat, describeResult } from '../../localization/describeResult';
import { formatStatus } from '../../localization/formatStatus';
import type { ActionButton } from '../../models/ActionButton';
import { getButtonStatus } from '../../models/buttonStatus';
import type { LastResult } from '../../models/LastResult';
import { spacingScale } from '../../styles/tokens';

const CIRCLE_SIZE = 64;

interface ResultSummaryProps {
  button: ActionButton;
  result: LastResult | undefined;
  isSending: boolean;
}

export function ResultSummary({ button, result, isSending }: ResultSummaryProps) {
  const { t } = useTranslation();
  const status = getButtonStatus(result, isSending);
  const { icon, colorKey } = STATUS_APPEARANCE[status.state];
  const caveat = result && describeCaveat(t, result, button);
  const pendingMessage = isSending
    ? t('details.sendingMessage', { count: button.timeoutSec })
    : t('details.neverSentMessage');

  return (
    <View style={styles.summary}>
      <CenteredMessage
        illustration={
          <IconCircle iconKey={icon} colorKey={colorKey} size={CIRCLE_SIZE} isBusy={isSending} />
        }
        title={status.state === 'idle' ? t('details.neverSentTitle') : formatStatus(t, status)}
        message={result ? describeResult(t, result, button) : pendingMessage}
      />
      {caveat ? <Banner icon="information" colorKey="amber" title={caveat} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: spacingScale.sm, gap: spacingScale.xl },
});
