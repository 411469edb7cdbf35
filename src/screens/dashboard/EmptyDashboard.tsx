import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconCircle } from '../../components/ui/IconCircle';
import { PillButton } from '../../components/ui/PillButton';
import { StateView } from '../../components/ui/StateView';
import { TextButton } from '../../components/ui/TextButton';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { cornerRadius, elementSize, spacingScale } from '../../styles/tokens';

interface EmptyDashboardProps {
  onAdd: () => void;
  onImport: () => void;
}

export function EmptyDashboard({ onAdd, onImport }: EmptyDashboardProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  const illustration = (
    <View style={styles.illustration}>
      <View style={[styles.tile, styles.leftTile]}>
        <IconCircle iconKey="lightbulb-on" colorKey="amber" />
      </View>
      <View style={[styles.tile, styles.centerTile]}>
        <IconCircle iconKey="garage-variant" colorKey="blue" size={elementSize.largeIconCircle} />
      </View>
      <View style={[styles.tile, styles.rightTile]}>
        <IconCircle iconKey="rocket-launch" colorKey="purple" />
      </View>
    </View>
  );

  return (
    <StateView
      illustration={illustration}
      title={t('dashboard.emptyTitle')}
      message={t('dashboard.emptyMessage')}
    >
      <PillButton icon="plus" label={t('dashboard.addButton')} onPress={onAdd} />
      <TextButton label={t('import.title')} onPress={onImport} />
    </StateView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  illustration: { flexDirection: 'row', alignItems: 'flex-end', marginBottom: spacingScale.md },
  tile: {
    padding: spacingScale.lg,
    borderWidth: elementSize.border,
    borderColor: colors.border,
    borderRadius: cornerRadius.tile,
    backgroundColor: colors.card,
  },
  leftTile: { transform: [{ rotate: '-8deg' }] },
  centerTile: { zIndex: 1, marginHorizontal: -spacingScale.sm },
  rightTile: { transform: [{ rotate: '8deg' }] },
}));
