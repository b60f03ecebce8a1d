import type { ComponentProps } from "react";
import { themedStyles } from "../../theme/theme";
import { radius, shadow, space, type Space } from "../../theme/tokens";
import { Stack } from "./Layout";

interface Props extends ComponentProps<typeof Stack> {
  padding?: Space;
}

export function Card({ padding = "lg", style, ...rest }: Props) {
  const styles = useStyles();
  return <Stack style={[styles.card, { padding: space[padding] }, style]} {...rest} />;
}

const useStyles = themedStyles(({ surfaces }) => ({
  card: {
    backgroundColor: surfaces.card,
    borderColor: surfaces.border,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: shadow.card,
  },
}));
