import type { TFunction } from 'i18next';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { allowsRequestBody } from '../../../models/ActionButton';
import { convertDraft, type ButtonDraft } from '../../../models/buttonDraft';
import { iconSize } from '../../../styles/tokens';
import { useEditor } from '../EditorContext';

function formatSummary(t: TFunction, draft: ButtonDraft): string {
  const { headers, method, bodyType, auth, timeoutSec, showInCar, confirmBeforeSend } =
    convertDraft(draft);
  const hasBody = allowsRequestBody(method) && bodyType !== 'none';
  const parts = [
    headers.length > 0 && t('editor.summary.headers', { count: headers.length }),
    hasBody && t('editor.summary.body', { bodyType: t(`editor.bodyType.${bodyType}`) }),
    auth.type !== 'none' && t(`auth.type.${auth.type}`),
    timeoutSec > 0 && t('common.seconds', { value: timeoutSec }),
    showInCar && t('editor.summary.inCar'),
    confirmBeforeSend && t('editor.summary.confirm'),
  ];
  return parts.filter(Boolean).join(' · ');
}

export function AdvancedToggle() {
  const { t } = useTranslation();
  const { isAdvancedOpen, setIsAdvancedOpen } = useEditor();
  const draft = useWatch() as ButtonDraft;

  return (
    <Card>
      <ListRow
        icon="tune-variant"
        title={t('editor.advanced')}
        subtitle={formatSummary(t, draft)}
        aria-expanded={isAdvancedOpen}
        trailing={
          <Icon
            name={isAdvancedOpen ? 'chevron-up' : 'chevron-down'}
            color="secondaryText"
            size={iconSize.md}
          />
        }
        onPress={() => setIsAdvancedOpen(!isAdvancedOpen)}
      />
    </Card>
  );
}
