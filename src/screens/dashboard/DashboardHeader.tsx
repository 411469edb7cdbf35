import { useTranslation } from 'react-i18next';

import { AppLogo } from '../../components/AppLogo';
import { IconButton } from '../../components/ui/IconButton';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { TextButton } from '../../components/ui/TextButton';
import { MAX_BAR_FONT_SCALE } from '../../styles/tokens';

interface DashboardHeaderProps {
  buttonCount: number;
  onSearch: () => void;
  onReorder: () => void;
}

export function DashboardHeader({ buttonCount, onSearch, onReorder }: DashboardHeaderProps) {
  const { t } = useTranslation();
  return (
    <ScreenHeader title={t('common.appName')} logo={<AppLogo />}>
      {buttonCount > 0 && (
        <>
          <IconButton icon="magnify" label={t('dashboard.search')} onPress={onSearch} />
          <TextButton
            label={t('dashboard.reorder')}
            maxFontScale={MAX_BAR_FONT_SCALE}
            onPress={onReorder}
          />
        </>
      )}
    </ScreenHeader>
  );
}
