import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runPythonModule } from './pythonProcess';

export default function createTemplateDatabase() {
  const templateName = `gilmoa_e2e_template_${randomUUID().slice(0, 8)}`;
  const mediaDirectory = mkdtempSync(path.join(tmpdir(), 'gilmoa-media-'));
  process.env.E2E_TEMPLATE_NAME = templateName;
  process.env.E2E_MEDIA_DIRECTORY = mediaDirectory;
  runPythonModule(['dev.e2e', 'create-template', templateName, mediaDirectory]);

  return () => {
    runPythonModule(['dev.e2e', 'drop', templateName]);
    rmSync(mediaDirectory, { recursive: true });
  };
}
