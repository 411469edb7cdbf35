import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/ui/AppText';
import { BottomSheet } from '../../components/ui/BottomSheet';
import { IconCircle } from '../../components/ui/IconCircle';
import { PillButton } from '../../components/ui/PillButton';
import { TextButton } from '../../components/ui/TextButton';
import { useOverlay } from '../../components/ui/useOverlay';
import { useAppSelector } from '../../hooks/useAppStore';
import { useDateFormat } from '../../hooks/useDateFormat';
import { formatLongDate } from '../../localization/formatDate';
import type { ImportMode } from '../../store/backupThunks';
import { selectButtonCount } from '../../store/selectors';

interface ImportSheetProps {
  foundCount: number;
  exportedAt: string | null;
  onImport: (mode: ImportMode) => void;
  onClose: () => void;
}

export function ImportSheet({ foundCount, exportedAt, onImport, onClose }: ImportSheetProps) {
  const { t } = useTranslation();
  const dateFormat = useDateFormat();
  const controller = useOverlay(onClose);
  const count = useAppSelector(selectButtonCount);
  const date = exportedAt && formatLongDate(exportedAt, dateFormat);

  return (
    <BottomSheet
      controller={controller}
      title={t('import.found', { count: foundCount })}
      subtitle={date ? t('import.exportedOn', { date }) : undefined}
      illustration={<IconCircle iconKey="file-check-outline" colorKey="green" />}
    >
      <AppText color="secondaryText">
        {count === 0 ? t('import.noExistingButtons') : t('import.existingButtons', { count })}
      </AppText>
      <PillButton
        label={t('import.add')}
        onPress={() => controller.closeOverlay(() => onImport('add'))}
      />
      <PillButton
        variant="outlined"
        isDestructive={count > 0}
        label={t('import.replace')}
        onPress={() => controller.closeOverlay(() => onImport('replace'))}
      />
      <TextButton label={t('common.cancel')} onPress={() => controller.closeOverlay()} />
    </BottomSheet>
  );
}
