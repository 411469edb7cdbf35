import { useTranslation } from 'react-i18next';

import { Card } from '../../components/ui/Card';
import { DetailRow } from '../../components/ui/DetailRow';
import { useDateFormat } from '../../hooks/useDateFormat';
import { formatExactTime } from '../../localization/formatDate';
import type { LastResult } from '../../models/LastResult';

export function ResultFacts({ result }: { result: LastResult }) {
  const { t } = useTranslation();
  const dateFormat = useDateFormat();
  const { responseValue, httpCode, durationMs, finishedAt } = result;

  return (
    <Card>
      {responseValue ? <DetailRow name={t('details.value')} value={responseValue} /> : null}
      {httpCode !== null && <DetailRow name={t('details.httpCode')} value={String(httpCode)} />}
      <DetailRow
        name={t('details.duration')}
        value={t('common.milliseconds', { value: durationMs })}
      />
      <DetailRow
        name={t('details.time')}
        value={formatExactTime(finishedAt, new Date(), dateFormat)}
      />
    </Card>
  );
}
