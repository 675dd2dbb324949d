import type { FlowScreens } from "../navigation/routes";
import { AddByHandScreen } from "./add-by-hand";
import { ContactResultScreen } from "./contact-result";
import { EditScanScreen } from "./edit-scan";
import { OccasionScreen } from "./occasion";
import { ScanResultScreen } from "./scan-result";
import { SwapAcceptScreen } from "./swap-accept";
import { SwapInboxScreen } from "./swap-inbox";
import { WaitingScansScreen } from "./waiting-scans";

export { CardLinkOpener } from "./components/CardLinkOpener";
export { ExchangeNotices } from "./components/ExchangeNotices";
export { ScannerScreen } from "./scan";

export const scanScreens: FlowScreens = {
  ScanResult: ScanResultScreen,
  ContactResult: ContactResultScreen,
  Occasion: OccasionScreen,
  WaitingScans: WaitingScansScreen,
  EditScan: EditScanScreen,
  AddByHand: AddByHandScreen,
  SwapInbox: SwapInboxScreen,
  SwapAccept: SwapAcceptScreen,
};
