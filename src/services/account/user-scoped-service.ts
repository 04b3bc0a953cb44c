/** A service that holds data of the signed-in user. The session drives its life cycle. */
export interface UserScopedService {
  /** Loads the user's local data. Screens wait for it, so it must not await the network. */
  startService(userId: string): Promise<void>;
  /** Ends timers and connections and empties memory. Stored records stay. */
  stopService(): void;
  /** The number of changes that signing out would lose. */
  countUnsyncedChanges?(): number;
  /** Deletes the user's files at sign-out. The session itself clears the local stores. */
  deleteUserFiles?(userId: string): Promise<void>;
}
