import Notice from '../../components/Notice';

const NOTICES_BY_STAGE = {
  submitted: {
    tone: 'info',
    icon: 'hourglass-outline',
    title: 'We’re finding your aircraft',
    message: 'Quotes usually arrive within hours, and appear here as soon as they do.',
  },
  quotesExpired: {
    tone: 'subdued',
    title: 'These quotes have expired',
    message: 'Ask again and we will price the trip afresh.',
  },
  quotesClosed: {
    tone: 'subdued',
    title: 'No open quotes',
    message: 'Ask again, or cancel the request if your plans have changed.',
  },
  accepted: {
    tone: 'accent',
    title: 'Accepted, but not confirmed yet',
    message: 'Operations is securing the aircraft and crew. Please wait for confirmation before you make plans.',
  },
  confirmed: { tone: 'success', title: 'Your flight is confirmed', message: 'It is now in your flight log.' },
  cancelled: { tone: 'subdued', icon: 'close-circle', title: 'This request was cancelled' },
  declined: { tone: 'danger', title: 'We can’t operate this trip' },
};

export default function RequestStageNotice({ stage, declineReason }) {
  const notice = NOTICES_BY_STAGE[stage];
  return notice ? <Notice message={declineReason} {...notice} /> : null;
}
