import type { Subject } from '../domain/basics/subject';
import { BrakesScreen } from '../screens/brakes/BrakesScreen';
import { CodesScreen } from '../screens/codes/CodesScreen';
import { DiagramScreen } from '../screens/diagram/DiagramScreen';
import { ExportsScreen } from '../screens/exports/ExportsScreen';
import { FinishScreen } from '../screens/finish/FinishScreen';
import { MarkupScreen } from '../screens/markup/MarkupScreen';
import { OverviewScreen } from '../screens/overview/OverviewScreen';
import { PaintScreen } from '../screens/paint/PaintScreen';
import { CameraScreen } from '../screens/photos/CameraScreen';
import { MovePhotoScreen } from '../screens/photos/MovePhotoScreen';
import { PhotoScreen } from '../screens/photos/PhotoScreen';
import { PhotoWalkScreen } from '../screens/photos/PhotoWalkScreen';
import { QuestionsScreen } from '../screens/questions/QuestionsScreen';
import { RecallsScreen } from '../screens/recalls/RecallsScreen';
import { FindItemScreen } from '../screens/section/FindItemScreen';
import { SectionScreen } from '../screens/section/SectionScreen';
import { TiresScreen } from '../screens/tires/TiresScreen';
import { VehicleDetailsScreen } from '../screens/vehicle/VehicleDetailsScreen';
import { VinScreen } from '../screens/vin/VinScreen';

export interface InInspection {
  inspectionId: string;
}

interface AtSubject extends InInspection {
  /** The subject to start at. */
  focus?: Subject;
  /** The subject whose sheet is up. As a parameter, it is up again after a restart. */
  sheet?: Subject;
  /** Closing the sheet goes back to the screen that opened it. */
  sheetOnly?: boolean;
  /** The field that the number pad opens on, on arrival. */
  figure?: string;
}

interface AskingFacts extends InInspection {
  /** The sheet "About this vehicle" is up. */
  factsUp?: boolean;
}

interface AtPhoto extends InInspection {
  photoId: string;
}

declare global {
  interface StackRoutes {
    Vin: InInspection;
    Overview: AskingFacts;
    VehicleDetails: AtSubject;
    Questions: AtSubject;
    Section: AtSubject & {
      sectionId: string;
    };
    FindItem: InInspection;
    Tires: AtSubject;
    Brakes: AtSubject;
    Paint: AtSubject;
    Diagram: AtSubject;
    Codes: AtSubject;
    Recalls: AtSubject;
    Camera: InInspection & {
      subject: Subject;
      /** The photo to retake. */
      replacing?: string;
    };
    PhotoWalk: InInspection & {
      through: 'views' | 'findings';
      /** Opens the list of photos at this subject, in place of the camera. */
      focus?: Subject;
    };
    Photo: AtPhoto & {
      /** The photo that this one is a retake of. */
      replaced?: string;
    };
    Markup: AtPhoto;
    MovePhoto: AtPhoto;
    Finish: AskingFacts;
    Exports: InInspection;
  }
}

export const inspectionScreens = {
  Vin: VinScreen,
  Overview: OverviewScreen,
  VehicleDetails: VehicleDetailsScreen,
  Questions: QuestionsScreen,
  Section: SectionScreen,
  FindItem: FindItemScreen,
  Tires: TiresScreen,
  Brakes: BrakesScreen,
  Paint: PaintScreen,
  Diagram: DiagramScreen,
  Codes: CodesScreen,
  Recalls: RecallsScreen,
  Markup: MarkupScreen,
  Camera: CameraScreen,
  PhotoWalk: PhotoWalkScreen,
  Photo: PhotoScreen,
  MovePhoto: MovePhotoScreen,
  Finish: FinishScreen,
  Exports: ExportsScreen,
};
