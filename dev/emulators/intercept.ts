import type {Firestore} from 'firebase-admin/firestore';
import {grpc} from 'google-gax';

/**
 * The SDK retries a transaction that lost its locks only when the error has
 * production's wording. The emulator has its own, so a race would fail there.
 */
const wordLikeProduction: grpc.Interceptor = (options, nextCall) =>
  new grpc.InterceptingCall(nextCall(options), {
    start: (metadata, _listener, next) =>
      next(metadata, {
        onReceiveStatus: (status, passOn) =>
          passOn({
            ...status,
            details: status.details.replace(
              'Transaction is invalid or closed',
              'The referenced transaction has expired',
            ),
          }),
      }),
  });

/** Stands between the Admin SDK and the emulator. Call it before any request. */
export function intercept(db: Firestore, ...others: grpc.Interceptor[]): void {
  const interceptors = [wordLikeProduction, ...others];
  db.settings({
    'grpc.callInvocationTransformer': (call => ({
      ...call,
      callOptions: {...call.callOptions, interceptors},
    })) satisfies grpc.CallInvocationTransformer,
  });
}
