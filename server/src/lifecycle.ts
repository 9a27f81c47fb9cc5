type Hook = () => void | Promise<void>;

/** Lets a feature start background work and release resources without side effects in its factory. */
export interface Lifecycle {
  /** Runs `hook` after the migrations and before the server accepts requests. */
  onStart(hook: Hook): void;
  /** Runs `hook` after the last request, in reverse order of registration. */
  onShutdown(hook: Hook): void;
  start(): Promise<void>;
  shutdown(): Promise<void>;
}

export function createLifecycle(): Lifecycle {
  const startHooks: Hook[] = [];
  const shutdownHooks: Hook[] = [];

  return {
    onStart: (hook) => void startHooks.push(hook),
    onShutdown: (hook) => void shutdownHooks.unshift(hook),
    async start() {
      for (const hook of startHooks.splice(0)) await hook();
    },
    async shutdown() {
      for (const hook of shutdownHooks.splice(0)) await hook();
    },
  };
}
