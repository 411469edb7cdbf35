import { StyleSheet, View } from 'react-native';

import { commonStyles } from '../../styles/commonStyles';
import { elementSize, spacingScale } from '../../styles/tokens';
import { AppText } from './AppText';

interface DetailRowProps {
  name: string;
  value: string;
}

export function DetailRow({ name, value }: DetailRowProps) {
  return (
    <View accessible style={styles.row}>
      <AppText variant="rowTitle" color="secondaryText">
        {name}
      </AppText>
      <AppText variant="rowTitle" style={commonStyles.shrink}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: elementSize.listRow,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacingScale.lg,
    paddingHorizontal: spacingScale.lg,
    paddingVertical: spacingScale.sm,
  },
});
