import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type HomeTabParams = {
  Tracks: undefined;
  Dogs: undefined;
  Feed: undefined;
  Friends: undefined;
  Settings: undefined;
};

export type AppStackParams = {
  Home: NavigatorScreenParams<HomeTabParams> | undefined;

  TrackDetail: { trackId: string };
  TrackEdit: { trackId: string };
  FindStart: { trackId: string };

  LaySetup: undefined;
  LayLive: undefined;
  LaySummary: undefined;
  WalkSetup: { trackId: string };
  WalkLive: undefined;
  RecordingRecovery: undefined;

  WalkResult: { walkId: string };
  WalkTrim: { walkId: string };
  WalkCompare: { walkId: string; otherWalkId?: string };
  WalkImage: { walkId: string };

  DogDetail: { dogId: string };
  DogForm: { dogId?: string };
  DogProgress: { dogId: string };

  PostResult: { postId: string };
  AddFriend: { code?: string };
  FriendTracks: { userId: string; displayName: string };
  FriendTrack: { userId: string; trackId: string };
  ShareTrack: { trackId: string };
  ImportCode: { code?: string };
  ScanCode: undefined;

  ImportFile: {
    uri: string;
    /** With it, the file is imported as a walk of that track. */
    trackId?: string;
    /** The line that was chosen from a file with several. */
    lineIndex?: number;
    importedIndexes?: number[];
  };

  EditProfile: undefined;
  SyncStatus: undefined;
  ExportData: undefined;
  DeleteAccount: undefined;
  Reauthenticate: undefined;
};

export type ScreenProps<Name extends keyof AppStackParams> = NativeStackScreenProps<
  AppStackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging needs an interface
    interface RootParamList extends AppStackParams {}
  }
}
