import type { DeviceEvents, Unsubscribe } from '../../src/shared/application/ports/DeviceEvents';

export class FakeDeviceEvents implements DeviceEvents {
  private readonly networkListeners = new Set<() => void>();
  private readonly foregroundListeners = new Set<(isForeground: boolean) => void>();

  onNetworkChange(listener: () => void): Unsubscribe {
    this.networkListeners.add(listener);
    return () => void this.networkListeners.delete(listener);
  }

  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe {
    this.foregroundListeners.add(listener);
    return () => void this.foregroundListeners.delete(listener);
  }

  emitNetworkChange(): void {
    [...this.networkListeners].forEach(listener => listener());
  }

  emitForegroundChange(isForeground: boolean): void {
    [...this.foregroundListeners].forEach(listener => listener(isForeground));
  }
}
