import { createContext, type ReactElement, type ReactNode } from "react";

import type { Services } from "@/services";
import type { Account } from "@/services/session/account";
import type { Device } from "@/types/device";

export const DeviceContext = createContext<Device | null>(null);
export const ServicesContext = createContext<Services | null>(null);
/** Provided around the signed-in screens. */
export const AccountContext = createContext<Account | null>(null);

interface ServicesProviderProps {
  device: Device;
  services: Services;
  children: ReactNode;
}

export function ServicesProvider({
  device,
  services,
  children,
}: ServicesProviderProps): ReactElement {
  return (
    <DeviceContext value={device}>
      <ServicesContext value={services}>{children}</ServicesContext>
    </DeviceContext>
  );
}
