import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabParamList = {
  Buttons: undefined;
  Settings: undefined;
};

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList>;
  /** Without `buttonId`, the editor creates a button. */
  ButtonEditor: { buttonId?: string };
  ResultDetail: { buttonId: string };
  About: undefined;
  License: { name: string };
};

export type EditorParamList = {
  Form: undefined;
  IconPicker: undefined;
  Authentication: undefined;
  Response: undefined;
};

export type RootScreenProps<RouteName extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  RouteName
>;

export function useRootNavigation() {
  return useNavigation<NativeStackNavigationProp<RootParamList>>();
}

export function useEditorNavigation() {
  return useNavigation<NativeStackNavigationProp<EditorParamList>>();
}
