import { createContext, use } from 'react';
import { hasPermission } from '../utils/permissions';

// A context, not a store subscription, so that screens unmount before they could see null.
export const UserContext = createContext(null);

/** Returns the signed-in user: `CurrentUser` of the API. */
export function useUser() {
  return use(UserContext);
}

/** Returns whether the signed-in user has at least one of `permissions`. */
export function usePermission(...permissions) {
  return hasPermission(useUser(), ...permissions);
}
