interface Closeable {
  close(): Promise<void>;
}

export interface ResourceTable<Resource> {
  open(resourceId: string, openResource: () => Promise<Resource>): Promise<Resource>;
  get(resourceId: string): Promise<Resource>;
  /** Does nothing if `resourceId` is not open. */
  close(resourceId: string): Promise<void>;
  /** Closes every resource, including those that are still opening, and refuses new ones. */
  closeAll(): Promise<void>;
}

export function createResourceTable<Resource extends Closeable>(): ResourceTable<Resource> {
  const resources = new Map<string, Promise<Resource>>();
  let isClosed = false;

  async function closeResource(resourceId: string): Promise<void> {
    const resource = resources.get(resourceId);
    resources.delete(resourceId);
    await (await resource)?.close();
  }

  return {
    async open(resourceId, openResource) {
      if (isClosed) throw new Error(`cannot open resourceId ${resourceId} after closeAll`);
      const resource = openResource();
      resources.set(resourceId, resource);
      resource.catch(() => resources.delete(resourceId));
      return resource;
    },
    async get(resourceId) {
      const resource = resources.get(resourceId);
      if (!resource) throw new RangeError(`resourceId ${resourceId} is not open`);
      return resource;
    },
    close: closeResource,
    async closeAll() {
      isClosed = true;
      await Promise.allSettled([...resources.keys()].map(closeResource));
    },
  };
}
