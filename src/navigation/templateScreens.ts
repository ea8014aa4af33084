import { SectionEditorScreen } from '../screens/templates/SectionEditorScreen';
import { TemplateEditorScreen } from '../screens/templates/TemplateEditorScreen';
import { TrimTemplateScreen } from '../screens/templates/TrimTemplateScreen';

interface InTemplate {
  /** The user's template, or the id that their copy will get. */
  templateId: string;
  /** The starting template that is shown until a change makes that copy. */
  startingId?: string;
}

declare global {
  interface StackRoutes {
    TemplateEditor: InTemplate;
    SectionEditor: InTemplate & { sectionId: string };
    TrimTemplate: InTemplate;
  }
}

export const templateScreens = {
  TemplateEditor: TemplateEditorScreen,
  SectionEditor: SectionEditorScreen,
  TrimTemplate: TrimTemplateScreen,
};
