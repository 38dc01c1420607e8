/** What remains of a deleted run or route, so that sync cannot bring it back. */
export interface Tombstone {
  id: string;
  updatedAt: string;
  deleted: true;
}
