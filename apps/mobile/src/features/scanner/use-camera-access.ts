import { useCameraPermissions } from "expo-camera";
import { useEffect } from "react";
import { AppState } from "react-native";

type CameraAccess = {
  /** False once the camera is denied, and until its permission has been read. */
  offered: boolean;
  /** Asks the user if need be, and tells whether the camera may be used. */
  ask: () => Promise<boolean>;
};

export function useCameraAccess(): CameraAccess {
  const [permission, request, read] = useCameraPermissions();

  // The user may come back from the system's settings with another answer.
  useEffect(() => {
    const listener = AppState.addEventListener("change", (state) => state === "active" && void read());
    return () => listener.remove();
  }, [read]);

  return {
    offered: permission !== null && permission.status !== "denied",
    ask: async () => permission?.granted || (await request()).granted,
  };
}
