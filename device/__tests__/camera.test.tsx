import { render, screen } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { Platform } from "react-native";

import { camera } from "../camera";

jest.mock("expo-camera", () => ({ CameraView: () => null }));

const LINK = "evermet://card/q7Zp0v_Xk3-LmN8sTu2WcA";

/** A bookmark code, which Android's reader displays as the bare link inside it. */
const BOOKMARK = `MEBKM:URL:${LINK};;`;
const scannedBookmark = Platform.select({
  android: { data: LINK, raw: BOOKMARK },
  ios: { data: BOOKMARK },
});

const feed = (props) => (
  <camera.Feed torchOn={false} onCode={() => {}} onFailure={() => {}} {...props} />
);
const nativeView = () => screen.UNSAFE_getByType(CameraView).props;

describe("the feed", () => {
  test("reports what the code holds, not what the reader would display", () => {
    const onCode = jest.fn();
    render(feed({ onCode }));
    nativeView().onBarcodeScanned(scannedBookmark);
    nativeView().onBarcodeScanned({ data: LINK, raw: "null" });
    expect(onCode.mock.calls).toEqual([[BOOKMARK], [LINK]]);
  });

  test("reaches the newest handler through the first callback, and none after it has closed", () => {
    const [first, second] = [jest.fn(), jest.fn()];
    render(feed({ onCode: first }));
    const { onBarcodeScanned } = nativeView();
    screen.rerender(feed({ onCode: second }));
    onBarcodeScanned({ data: LINK });
    screen.unmount();
    onBarcodeScanned({ data: LINK });
    expect(first).not.toHaveBeenCalled();
    expect(second).toHaveBeenCalledTimes(1);
  });
});
