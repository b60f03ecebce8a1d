import { registerRootComponent } from "expo";
import { createApp } from "./src/createApp";
import { phoneServices } from "./src/phoneServices";

registerRootComponent(createApp(phoneServices));
