import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

interface ProjectParams {
  projectId: string;
}

export type RouteParams = {
  ProjectList: undefined;
  ArchivedProjects: undefined;
  MySteps: undefined;
  /** Creates a project when `projectId` is absent. */
  ProjectEditor: Partial<ProjectParams> | undefined;
  RunAgain: ProjectParams;
  ProjectHome: ProjectParams;
  Members: ProjectParams;
  ProcessMap: ProjectParams;
  PasteSteps: ProjectParams;
  AiChat: ProjectParams;
  /** Adds a step when `stepId` is absent. */
  StepEditor: ProjectParams & { stepId?: string };
  StepDetail: ProjectParams & { stepId: string };
  Files: ProjectParams;
  FileViewer: ProjectParams & { fileId: string };
  History: Partial<ProjectParams> | undefined;
  Settings: undefined;
  Restore: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RouteParams>>();
}
