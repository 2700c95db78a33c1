"""Train the models of hardships and private notes, and replace their files."""

from collections.abc import Sequence

import numpy as np
from scipy import sparse
from sklearn.linear_model import LogisticRegression

from keepsong.engine.lyrics.writing.stories.tone.sentence_classifier import (
    Label,
    Sentence,
    extract_features,
)
from keepsong.engine.safety.network import Weights
from keepsong.engine.safety.pairs import BUCKET_COUNT
from training.safety.quantization import quantize_weights
from training.tone.corpora import list_ordinary_sentences, read_sentences

INVERSE_REGULARIZATION = {Label.ASIDE: 30, Label.HARDSHIP: 10}
SEED = 0


def main() -> None:
    ordinary_sentences = list_ordinary_sentences()
    for label in Label:
        weights = train_model(label, read_sentences(label), ordinary_sentences)
        np.savez_compressed(label.model_path, allow_pickle=False, **weights)


def train_model(
    label: Label, positives: Sequence[Sentence], negatives: Sequence[Sentence]
) -> Weights:
    targets = [True] * len(positives) + [False] * len(negatives)
    rows, buckets, values = extract_features([*positives, *negatives])
    matrix = sparse.csr_matrix((values, (rows, buckets)), shape=(len(targets), BUCKET_COUNT))
    model = LogisticRegression(
        C=INVERSE_REGULARIZATION[label], solver="liblinear", dual=True, tol=0.1, random_state=SEED
    ).fit(matrix, targets)
    bucket_weights, scale = quantize_weights(model.coef_[0])
    return {"bucket_weights": bucket_weights, "scale": scale, "bias": model.intercept_}


if __name__ == "__main__":
    main()
