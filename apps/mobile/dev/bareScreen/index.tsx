// The least that an Expo app can be. The benchmark launches it as a floor.
import { registerRootComponent } from "expo";
import { Text } from "react-native";

registerRootComponent(() => <Text>Start</Text>);
