"""Trains the scene model's output layer and writes assets/models/scene.tflite."""

import argparse
import json
from pathlib import Path

import numpy as np
import tensorflow as tf
from PIL import Image
from scipy.optimize import minimize, minimize_scalar
from scipy.special import log_softmax, softmax

from backbone import extract_features, load_weights

SCRIPT_DIRECTORY = Path(__file__).resolve().parent
PROJECT_DIRECTORY = SCRIPT_DIRECTORY.parent.parent
MODEL_PATH = PROJECT_DIRECTORY / "assets/models/scene.tflite"
LABELS = json.loads((PROJECT_DIRECTORY / "src/data/sceneLabels.json").read_text())
IMAGENET_CLASSES = json.loads((SCRIPT_DIRECTORY / "imagenet_classes.json").read_text())

INPUT_SIZE = 224
INPUT_SPEC = tf.TensorSpec([1, INPUT_SIZE, INPUT_SIZE, 3], tf.float32)

L2_PENALTY = 0.03
PRIOR_NORM = 1.0
FOLD_COUNT = 5
QUANTIZATION_SAMPLE_STEP = 4
REPORTED_THRESHOLDS = [0, 0.5, 0.6, 0.7, 0.8]


def resample_image(pixels):
    """Stretches `pixels` to the input size exactly as createSceneInput does in the app."""
    centers = np.arange(INPUT_SIZE) + 0.5
    rows, columns = [(centers * length / INPUT_SIZE).astype(int) for length in pixels.shape[:2]]
    return pixels[rows][:, columns][None].astype(np.float32)


def compute_training_features(weights, images):
    """Returns [image, view, feature], where view 0 is the image and view 1 its horizontal flip."""
    extract = tf.function(lambda pixels: extract_features(weights, pixels)[0])
    return np.array(
        [[extract(resample_image(view)) for view in (image, image[:, ::-1])] for image in images]
    )


def compute_prior(imagenet_kernel, feature_count):
    """Returns, for each label, the mean weights of its ImageNet classes, scaled to PRIOR_NORM."""
    prior = np.zeros((feature_count, len(LABELS)))
    for label, classes in IMAGENET_CLASSES.items():
        class_indexes = [int(index) for index in classes]
        direction = imagenet_kernel[class_indexes].mean(axis=0) - imagenet_kernel.mean(axis=0)
        prior[: len(direction), LABELS.index(label)] = direction / np.linalg.norm(direction)
    return PRIOR_NORM * prior


def compute_cross_entropy(logits, targets):
    """Returns the loss, with every label weighted equally, and its gradient for `logits`."""
    sample_weights = (1 / len(LABELS) / np.bincount(targets))[targets, None]
    one_hot = np.eye(len(LABELS))[targets]
    log_probabilities = log_softmax(logits, axis=1)
    loss = -np.sum(sample_weights * one_hot * log_probabilities)
    return loss, sample_weights * (np.exp(log_probabilities) - one_hot)


def fit_output_layer(features, targets, prior):
    """Fits a logistic regression to [image, view, feature], penalizing distance from `prior`."""
    samples = features.reshape(-1, features.shape[2]).astype(np.float64)
    sample_targets = np.repeat(targets, features.shape[1])
    mean = samples.mean(axis=0)
    samples -= mean

    def compute_loss(parameters):
        kernel = parameters.reshape(prior.shape)
        loss, logit_gradient = compute_cross_entropy(samples @ kernel, sample_targets)
        gradient = samples.T @ logit_gradient + L2_PENALTY * (kernel - prior)
        return loss + L2_PENALTY / 2 * np.sum((kernel - prior) ** 2), gradient.ravel()

    result = minimize(compute_loss, prior.ravel(), jac=True, method="L-BFGS-B")
    kernel = result.x.reshape(prior.shape)
    return kernel, -mean @ kernel


def compute_held_out_logits(features, targets, prior):
    """Returns the logits of each image from a layer fitted to the other folds."""
    logits = np.zeros((len(targets), len(LABELS)))
    for fold_index in range(FOLD_COUNT):
        is_held_out = np.arange(len(targets)) % FOLD_COUNT == fold_index
        kernel, bias = fit_output_layer(features[~is_held_out], targets[~is_held_out], prior)
        logits[is_held_out] = features[is_held_out, 0] @ kernel + bias
    return logits


def fit_temperature(logits, targets):
    def compute_loss(temperature):
        return compute_cross_entropy(logits / temperature, targets)[0]

    return minimize_scalar(compute_loss, bounds=(0.1, 10)).x


def print_accuracy(probabilities, targets):
    is_correct = probabilities.argmax(axis=1) == targets
    for threshold in REPORTED_THRESHOLDS:
        is_confident = probabilities.max(axis=1) >= threshold
        coverage, precision = is_confident.mean(), is_correct[is_confident].mean()
        print(f"threshold {threshold}: coverage {coverage:.1%}, precision {precision:.1%}")


def convert_model(weights, kernel, bias, images):
    """Returns the int8 TFLite model, with activation ranges measured on `images`."""

    @tf.function(input_signature=[INPUT_SPEC])
    def classify_scene(pixels):
        return tf.nn.softmax(extract_features(weights, pixels) @ kernel + bias)

    function = classify_scene.get_concrete_function()
    converter = tf.lite.TFLiteConverter.from_concrete_functions([function], classify_scene)
    converter.optimizations = [tf.lite.Optimize.DEFAULT]
    converter.representative_dataset = lambda: ([resample_image(image)] for image in images)
    converter.target_spec.supported_ops = [tf.lite.OpsSet.TFLITE_BUILTINS_INT8]
    converter.inference_input_type = tf.uint8
    return converter.convert()


def main():
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("training_directory", type=Path, help="contains LABEL/*.jpg for each label")
    paths = sorted(parser.parse_args().training_directory.glob("*/*.jpg"))
    mismatched_labels = set(LABELS) ^ {path.parent.name for path in paths}
    if mismatched_labels:
        parser.error(f"training_directory has missing or unknown labels: {mismatched_labels}")
    images = [np.asarray(Image.open(path).convert("RGB")) for path in paths]
    targets = np.array([LABELS.index(path.parent.name) for path in paths])

    weights = load_weights()
    features = compute_training_features(weights, images)
    prior = compute_prior(weights["_fc.weight"], features.shape[2])
    held_out_logits = compute_held_out_logits(features, targets, prior)
    temperature = fit_temperature(held_out_logits, targets)
    print(f"{FOLD_COUNT}-fold cross-validation on {len(paths)} images, temperature {temperature:.2f}")
    print_accuracy(softmax(held_out_logits / temperature, axis=1), targets)

    kernel, bias = fit_output_layer(features, targets, prior)
    sample_images = images[::QUANTIZATION_SAMPLE_STEP]
    model = convert_model(weights, kernel / temperature, bias / temperature, sample_images)
    MODEL_PATH.write_bytes(model)


if __name__ == "__main__":
    main()
