import type { HeadingListener, HeadingService } from '../../src/shared/services';

export class FakeHeading implements HeadingService {
  hasMagnetometer = true;
  /** Null while the sensor is stopped. */
  listener: HeadingListener | null = null;

  watchHeading(listener: HeadingListener): () => void {
    this.listener = listener;
    if (!this.hasMagnetometer) listener(null);
    return () => {
      this.listener = null;
    };
  }

  emitReading(magneticDegrees: number, errorDegrees: number | null = null): void {
    this.listener?.({ magneticDegrees, errorDegrees });
  }
}
