// Every size is in screen points.

/** The diameter of a cluster marker. A point marker is slightly smaller. */
export const MARKER_SIZE = 34;
/** The smallest distance between two marker centres, and the width of the widest cluster marker. */
export const MARKER_SPACING = 40;
/** Includes the halo. */
export const SELECTED_MARKER_SIZE = 58;
export const ROUTE_STOP_SIZE = 28;
