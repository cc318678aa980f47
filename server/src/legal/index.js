import {createHash} from 'node:crypto';
import {v7 as newId} from 'uuid';
import {conflict, notFound} from '../platform/errors.js';
import {
  BOOLEAN,
  STRING,
  choice,
  listOf,
  nullable,
  object,
  replies,
  text,
} from '../platform/schemas.js';
import {DOCUMENTS, blocksOf, readDocument} from './documents.js';

const SAMPLE_COMPANY = {
  name: 'Sample Exchange Ltd',
  address: '1 Example Street, Sampletown',
  registration: 'Not a real company',
  authorisation: null,
};

const SUMMARY = {
  summary: 'Who runs the exchange, and the version of its terms',
  response: replies(
    object({
      termsVersion: STRING,
      company: object({
        name: STRING,
        address: STRING,
        registration: STRING,
        authorisation: nullable(STRING),
        email: STRING,
        isSample: BOOLEAN,
      }),
    }),
  ),
};

const DOCUMENT = {
  summary: 'The terms, the privacy notice or the risk summary, as plain text',
  params: object({document: choice(Object.keys(DOCUMENTS))}),
  querystring: object({}, {version: text(64)}),
  response: replies(
    object(
      {
        title: STRING,
        isSample: BOOLEAN,
        blocks: listOf(
          object({
            kind: choice(['heading', 'paragraph', 'item']),
            text: STRING,
          }),
        ),
      },
      {version: STRING},
    ),
  ),
};

const open = schema => ({config: {access: 'public'}, schema});

/** It follows the words, so that they cannot change without it. */
const versionOf = (...texts) =>
  createHash('sha256').update(JSON.stringify(texts)).digest('hex').slice(0, 12);

/** What the operator must show, and which version of it each customer accepted. */
export async function setUpLegal(app, {settings, db, clock}) {
  const {company, legalFiles, supportEmail} = settings;
  const read = name => readDocument(name, legalFiles[name]);
  const [terms, privacy] = [await read('terms'), await read('privacy')];
  const termsVersion = versionOf(terms.text, privacy.text);
  const current = {
    terms: {...terms, version: termsVersion},
    privacy: {...privacy, version: termsVersion},
    risks: await read('risks'),
  };
  await db.query(
    `INSERT INTO terms_versions (version, terms, privacy, created_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT DO NOTHING`,
    [termsVersion, terms.text, privacy.text, new Date(clock.now())],
  );

  async function formerOf(document, version) {
    const texts = await db.one(
      'SELECT terms, privacy FROM terms_versions WHERE version = $1',
      [version],
    );
    if (!texts?.[document]) throw notFound('version');
    return {...current[document], text: texts[document], version};
  }

  app.get('/legal', open(SUMMARY), () => ({
    termsVersion,
    company: {
      ...(company.name ? company : SAMPLE_COMPANY),
      email: supportEmail,
      isSample: !company.name,
    },
  }));

  app.get(
    '/legal/:document',
    open(DOCUMENT),
    async ({params: {document}, query: {version}}) => {
      const found = version
        ? await formerOf(document, version)
        : current[document];
      const {title} = DOCUMENTS[document];
      return {...found, title, blocks: blocksOf(found.text)};
    },
  );

  return {
    /** A client that names no version has shown no terms, so none count as accepted. */
    async accept(tx, userId, version) {
      if (version === undefined) return;
      if (version !== termsVersion)
        throw conflict(
          'terms_changed',
          'Our terms or privacy notice have just changed. Read them, and then go on.',
          'termsVersion',
        );
      await tx.query(
        'INSERT INTO terms_acceptances (user_id, id, version, created_at) VALUES ($1, $2, $3, $4)',
        [userId, newId(), version, new Date(clock.now())],
      );
    },
  };
}
