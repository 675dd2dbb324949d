import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ComponentType } from "react";

import type { Swap } from "@/protocol/swaps";

export type TabRoutes = {
  Book: undefined;
  Scan: undefined;
  MyCard: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  PersonDetail: { personId: string };
  /** Without `personId` it adds someone. */
  PersonEdit:
    | {
        personId?: string;
        /** A second entry to fold into this one. */
        combineWithId?: string;
        /** Opens with the cursor in the how-met line. */
        focusHowMet?: boolean;
      }
    | undefined;
  CombineWith: { personId: string };
  CardSetup: undefined;
  CardSettings: { codeId: string };
  FullScreenCode: undefined;
  PlainCode: undefined;
  ScanResult: { token: string };
  ContactResult: { code: string };
  Occasion: undefined;
  WaitingScans: undefined;
  EditScan: { scanId: string };
  AddByHand: { scanId: string };
  SwapInbox: undefined;
  SwapAccept: { swap: Swap };
  Import: undefined;
  Reminders: undefined;
  Export: undefined;
  Account: undefined;
};

export type ScreenProps<Route extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Route
>;

/** The stack screens that one flow's folder brings. */
export type FlowScreens = { [Route in keyof StackRoutes]?: ComponentType<ScreenProps<Route>> };

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types `useNavigation`
    interface RootParamList extends StackRoutes {}
  }
}
