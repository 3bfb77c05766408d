export interface RoutingTables {
  away_members: { uid: string; workspaceId: string; since: string };
}
