import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NoMatchView } from '../../components/NoMatchView';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SearchBox } from '../../components/ui/SearchBox';
import { useBackHandler } from '../../hooks/useBackHandler';
import type { ActionButton } from '../../models/ActionButton';
import { buildSearchIndex, searchButtons } from '../../models/buttonSearch';
import { commonStyles } from '../../styles/commonStyles';
import { ButtonGrid } from './ButtonGrid';
import type { TileHandlers } from './ButtonTile';
import { DashboardNotices } from './DashboardNotices';

interface SearchViewProps extends TileHandlers {
  buttons: ActionButton[];
  onClose: () => void;
}

export function SearchView({ buttons, onClose, ...tileHandlers }: SearchViewProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const searchIndex = useMemo(() => buildSearchIndex(buttons), [buttons]);
  const matches = useMemo(() => searchButtons(searchIndex, query), [searchIndex, query]);
  useBackHandler(onClose);

  return (
    <>
      <ScreenHeader onBack={onClose}>
        <SearchBox
          autoFocus
          label={t('search.placeholder')}
          query={query}
          onChangeQuery={setQuery}
          style={commonStyles.fill}
        />
      </ScreenHeader>
      <DashboardNotices />
      {matches.length > 0 ? (
        <ButtonGrid buttons={matches} searchQuery={query} {...tileHandlers} />
      ) : (
        <NoMatchView title={t('search.noMatchTitle')} message={t('search.noMatchMessage')} />
      )}
    </>
  );
}
