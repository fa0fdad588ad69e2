const CLOSING_ACTIONS = ['GO_BACK', 'POP', 'POP_TO', 'POP_TO_TOP', 'REPLACE'];

/**
 * Extends React Navigation's stack `router`: a closed screen cannot close others. A form goes back
 * when its save succeeds, and by then the user may have left it and opened another screen.
 */
export function extendStackRouter(router) {
  return {
    getStateForAction(state, action, options) {
      const isFromClosedScreen =
        action.source !== undefined && !state.routes.some(({ key }) => key === action.source);
      if (isFromClosedScreen && CLOSING_ACTIONS.includes(action.type)) return state;
      return router.getStateForAction(state, action, options);
    },
  };
}
