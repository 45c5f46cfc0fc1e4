import { UserFacingError } from '@tableside/core/errors';

export function openPaymentPage(url: string): void {
  // With the "noopener" feature, open() returns null whether or not the browser blocked it.
  const paymentWindow = window.open(url, '_blank');
  if (paymentWindow === null) {
    throw new UserFacingError(
      'Your browser blocked the payment page. Allow pop-ups and try again.',
    );
  }
  paymentWindow.opener = null;
}
