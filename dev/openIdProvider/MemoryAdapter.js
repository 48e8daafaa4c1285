/**
 * Stores one oidc-provider model in memory. The built-in adapter does the same
 * but prints a warning on every start.
 */
export class MemoryAdapter {
  #payloadsById = new Map();

  async upsert(id, payload) {
    this.#payloadsById.set(id, payload);
  }

  async find(id) {
    return this.#payloadsById.get(id);
  }

  async findByUid(uid) {
    return [...this.#payloadsById.values()].find(
      payload => payload.uid === uid,
    );
  }

  async consume(id) {
    this.#payloadsById.get(id).consumed = Math.floor(Date.now() / 1000);
  }

  async destroy(id) {
    this.#payloadsById.delete(id);
  }

  async revokeByGrantId(grantId) {
    for (const [id, payload] of this.#payloadsById) {
      if (payload.grantId === grantId) {
        this.#payloadsById.delete(id);
      }
    }
  }
}
