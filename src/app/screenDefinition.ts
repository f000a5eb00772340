import type { ComponentType } from 'react';

import type { Permission } from '@/api';
import type { StackParams } from '@/constants/routes';
import type { PageProps } from '@/lib/navigation';

export type ScreenDefinition<Name extends keyof StackParams> = {
  page: ComponentType<PageProps<Name>>;
  /** The deep link, and the address in a browser. */
  path: string;
  /** The screen exists for members who hold any of these; without a list, for all members. */
  permissions?: Permission[];
};

export function listPermittedScreens<Name extends string>(
  screens: Record<Name, { permissions?: Permission[] }>,
  heldPermissions: Permission[],
): Name[] {
  return (Object.keys(screens) as Name[]).filter(
    (name) =>
      screens[name].permissions?.some((permission) => heldPermissions.includes(permission)) ?? true,
  );
}
