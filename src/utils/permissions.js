/** Returns whether `user` has at least one of `permissions`. The server has the last word. */
export function hasPermission(user, ...permissions) {
  return permissions.some((permission) => user.permissions.includes(permission));
}

/** Returns which set of tabs and menu items `user` gets. */
export function getAudience(user) {
  return user.app_role === 'crew' ? 'crew' : 'staff';
}
