import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/ui/Card';
import { IconCircle } from '../../../components/ui/IconCircle';
import { ListRow } from '../../../components/ui/ListRow';
import { formatIconName, resolveIconName } from '../../../models/icons';
import { useEditorNavigation } from '../../../navigation/routes';
import { elementSize } from '../../../styles/tokens';
import { useDraftForm } from '../EditorContext';

export function IconRow() {
  const { t } = useTranslation();
  const navigation = useEditorNavigation();
  const { control } = useDraftForm();
  const [iconKey, colorKey] = useWatch({ control, name: ['iconKey', 'colorKey'] });

  return (
    <Card>
      <ListRow
        leading={
          <IconCircle iconKey={iconKey} colorKey={colorKey} size={elementSize.touchTarget} />
        }
        title={t('editor.icon')}
        subtitle={`${formatIconName(resolveIconName(iconKey))}, ${t(`color.${colorKey}`)}`}
        onPress={() => navigation.navigate('IconPicker')}
      />
    </Card>
  );
}
