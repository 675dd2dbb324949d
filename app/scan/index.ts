import type { FlowScreens } from "../navigation/routes";
import { ScanResultScreen } from "./scan-result";
import { SwapAcceptScreen } from "./swap-accept";
import { SwapInboxScreen } from "./swap-inbox";

export { CardLinkOpener } from "./components/CardLinkOpener";
export { ExchangeNotices } from "./components/ExchangeNotices";
export { ScannerScreen } from "./scan";

export const scanScreens: FlowScreens = {
  ScanResult: ScanResultScreen,
  SwapInbox: SwapInboxScreen,
  SwapAccept: SwapAcceptScreen,
};
