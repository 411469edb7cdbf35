import licenses from '../../assets/licenses.json';
import { AppText } from '../../components/ui/AppText';
import { Screen } from '../../components/ui/Screen';
import { ScreenContent } from '../../components/ui/ScreenContent';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import type { RootScreenProps } from '../../navigation/routes';

const licenseTexts: Record<string, string> = licenses.texts;

export function LicenseScreen({ navigation, route }: RootScreenProps<'License'>) {
  const { name } = route.params;
  const component = licenses.components.find((entry) => entry.name === name);
  return (
    <Screen>
      <ScreenHeader title={name} onBack={() => navigation.goBack()} />
      <ScreenContent hasBottomInset>
        <AppText variant="label">{component?.copyright}</AppText>
        <AppText selectable color="secondaryText">
          {component && licenseTexts[component.license]}
        </AppText>
      </ScreenContent>
    </Screen>
  );
}
