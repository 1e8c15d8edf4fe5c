import "./src/lib/zod-settings";
import "expo-router/entry";
