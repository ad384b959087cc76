import type { FastifyReply } from 'fastify';

/** Has the reply saved as a file. A header holds only ASCII, so other letters go in the encoded name. */
export function attachAs(reply: FastifyReply, name: string): void {
  const plain = name.replace(/[^\w.-]/g, '_');
  const encoded = plain === name ? '' : `; filename*=UTF-8''${encodeURIComponent(name)}`;
  reply.header('content-disposition', `attachment; filename="${plain}"${encoded}`);
}
