const NEXT_STATUSES = {
  submitted: ['quoted', 'cancelled', 'declined'],
  quoted: ['quoted', 'submitted', 'accepted', 'cancelled', 'declined'],
  accepted: ['confirmed', 'cancelled', 'declined'],
  confirmed: [],
  cancelled: [],
  declined: [],
};

export const OPEN_REQUEST_STATUSES = ['submitted', 'quoted', 'accepted'];

export function canChangeRequestStatus(request, nextStatus) {
  return NEXT_STATUSES[request.status].includes(nextStatus);
}

export function isRequestOpen(request) {
  return OPEN_REQUEST_STATUSES.includes(request.status);
}

/** Returns `request.status`, with "quoted" refined by whether a quote can still be accepted at `currentTime`. */
export function getRequestStage(request, currentTime) {
  if (request.status !== 'quoted' || request.quotesExpireAt > currentTime) {
    return request.status;
  }
  if (request.staffActionRequestedAt !== null) {
    return 'submitted';
  }
  return request.quotesExpireAt === null ? 'quotesClosed' : 'quotesExpired';
}
