/** Returns whether `user` has at least one of `permissions`. The server has the last word. */
export function hasPermission(user, ...permissions) {
  return permissions.some((permission) => user.permissions.includes(permission));
}
