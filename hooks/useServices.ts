import { useContext, type Context } from "react";

import { AccountContext, DeviceContext, ServicesContext } from "@/context/ServicesContext";
import type { Services } from "@/services";
import type { Account } from "@/services/session/account";
import type { Device } from "@/types/device";

function useProvided<T>(context: Context<T | null>): T {
  const value = useContext(context);
  if (!value) throw new Error("This component is outside the provider that it needs.");
  return value;
}

export function useDevice(): Device {
  return useProvided(DeviceContext);
}

export function useServices(): Services {
  return useProvided(ServicesContext);
}

export function useAccount(): Account {
  return useProvided(AccountContext);
}
