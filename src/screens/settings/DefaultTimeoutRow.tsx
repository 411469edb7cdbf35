import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ui/ListRow';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectDefaultTimeoutSec } from '../../store/selectors';
import { DefaultTimeoutSheet } from './DefaultTimeoutSheet';

export function DefaultTimeoutRow() {
  const { t } = useTranslation();
  const timeoutSec = useAppSelector(selectDefaultTimeoutSec);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="timer-outline"
        iconColor="blue"
        title={t('settings.defaultTimeout')}
        value={t('common.seconds', { value: timeoutSec })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DefaultTimeoutSheet timeoutSec={timeoutSec} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
