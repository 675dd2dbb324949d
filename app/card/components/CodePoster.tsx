import type { ReactElement, Ref } from "react";
import { StyleSheet, View } from "react-native";

import { Mark, Text } from "@/components";
import { PALETTES, SPACE } from "@/constants/theme";
import { SchemeContext } from "@/context/SchemeContext";
import { useDevice } from "@/hooks/useServices";
import { cardLink, cardPageUrl } from "@/utils/card/link";

import { CodePlate } from "./CodePlate";

const PLATE_WIDTH = 296;

interface Props {
  name: string;
  token: string;
  ref: Ref<View>;
}

/** The picture that is shared. It shows no details, since a picture can't be switched off. */
export function CodePoster({ name, token, ref }: Props): ReactElement {
  const appPage = cardPageUrl(useDevice().serverUrl).replace("https://", "");
  return (
    <View aria-hidden style={styles.offScreen}>
      <SchemeContext value="light">
        <View ref={ref} collapsable={false} style={styles.poster}>
          <View style={styles.brand}>
            <Mark size={32} />
            <Text variant="heading" color="primary" allowFontScaling={false}>
              Evermet
            </Text>
          </View>
          <CodePlate content={cardLink(token)} width={PLATE_WIDTH} />
          <View>
            <Text variant="headline" centered allowFontScaling={false}>
              {name}
            </Text>
            <Text variant="secondary" color="muted" centered allowFontScaling={false}>
              Scan with Evermet to save my card
            </Text>
          </View>
          <Text variant="secondaryStrong" color="primary" centered allowFontScaling={false}>
            {`Get the app at ${appPage}`}
          </Text>
        </View>
      </SchemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  offScreen: { position: "absolute", bottom: 0, left: -2000 },
  poster: {
    width: PLATE_WIDTH + 2 * SPACE.xxl,
    gap: SPACE.xl,
    padding: SPACE.xxl,
    backgroundColor: PALETTES.light.band,
  },
  brand: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: SPACE.sm },
});
