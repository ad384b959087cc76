import { EXPORT_FORMATS, EXPORT_SUBJECTS, exportRouteOf } from '@lending/core';
import { attachAs } from '../../../http/attachment';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { startExport } from './service';

export const exportEndpoints: Endpoint[] = EXPORT_SUBJECTS.flatMap((subject) =>
  EXPORT_FORMATS.map((format) =>
    endpoint(exportRouteOf(subject, format), async (context, { caller, query, http }) => {
      const { name, content } = await startExport(context, caller, { subject, format }, query);
      attachAs(http.reply, name);
      return content;
    }),
  ),
);
