import { createContext, useState, type ReactElement, type ReactNode } from "react";

import { startServices, type Services } from "@/services";
import type { Account } from "@/services/session/account";
import type { Device } from "@/types/device";

export const DeviceContext = createContext<Device | null>(null);
export const ServicesContext = createContext<Services | null>(null);
/** Provided around the signed-in screens. */
export const AccountContext = createContext<Account | null>(null);

interface ServicesProviderProps {
  device: Device;
  children: ReactNode;
}

export function ServicesProvider({ device, children }: ServicesProviderProps): ReactElement {
  const [services] = useState(() => startServices(device));
  return (
    <DeviceContext value={device}>
      <ServicesContext value={services}>{children}</ServicesContext>
    </DeviceContext>
  );
}
